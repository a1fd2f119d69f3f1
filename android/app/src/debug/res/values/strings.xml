<resources>
    <string name="app_name">Sotto Debug</string>
</resources>
