<resources>
    <string name="app_name">Backbearing</string>
</resources>
