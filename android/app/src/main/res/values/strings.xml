<resources>
    <string name="app_name">Stillspin</string>
</resources>
