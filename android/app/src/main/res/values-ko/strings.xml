<resources>
    <string name="app_name">더그아웃 노트</string>
</resources>
