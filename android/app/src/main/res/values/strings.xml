<resources>
    <string name="app_name">Aglow</string>
</resources>
