<resources>
    <string name="app_name">DugoutNotes</string>
</resources>
