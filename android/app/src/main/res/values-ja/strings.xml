<resources>
    <string name="app_name">仕訳ふだ</string>
</resources>
