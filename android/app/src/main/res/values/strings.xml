<resources>
    <string name="app_name">Shiwakefuda</string>
</resources>
