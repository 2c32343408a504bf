<resources>
    <string name="app_name">Feltvern</string>
</resources>
