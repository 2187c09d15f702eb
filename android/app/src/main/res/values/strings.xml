<resources>
    <string name="app_name">Weighpoint</string>
</resources>
