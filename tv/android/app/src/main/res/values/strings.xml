<resources>
    <string name="app_name">Versicle</string>
</resources>
