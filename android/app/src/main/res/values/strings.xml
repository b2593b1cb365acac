<resources>
    <string name="app_name">Sunwright</string>
</resources>
