<resources>
    <string name="app_name">Dettoscope</string>
</resources>
