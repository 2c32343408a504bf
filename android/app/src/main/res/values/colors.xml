<resources>
    <color name="bootsplash_background">#0A3F73</color>
    <color name="ic_launcher_background">#F5CD47</color>
    <color name="primary">#006EC2</color>
    <color name="window_background">#F1F2F3</color>
</resources>
