<resources>
    <string name="app_name">F1 Companion</string>
</resources>
