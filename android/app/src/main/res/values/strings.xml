<resources>
    <string name="app_name">Degchi</string>
</resources>
