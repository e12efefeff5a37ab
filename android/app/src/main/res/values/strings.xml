<resources>
    <string name="app_name">Traverz</string>
</resources>
