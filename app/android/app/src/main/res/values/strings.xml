<resources>
    <string name="app_name">Towboard</string>
</resources>
