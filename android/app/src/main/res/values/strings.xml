<resources>
    <string name="app_name">Yiriwa</string>
</resources>
