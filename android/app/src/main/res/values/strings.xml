<resources>
    <string name="app_name">Fiakr</string>
</resources>
