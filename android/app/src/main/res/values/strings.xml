<resources>
    <string name="app_name">Tonequilt</string>
</resources>
