<resources>
    <string name="app_name">Steplark</string>
</resources>
