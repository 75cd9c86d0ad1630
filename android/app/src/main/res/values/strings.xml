<resources>
    <string name="app_name">Yolkasa</string>
</resources>
