<resources>
    <string name="app_name">Dugout Notes</string>
</resources>
