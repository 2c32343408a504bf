<resources>
    <color name="primary">#8DBBFF</color>
    <color name="window_background">#040B11</color>
</resources>
