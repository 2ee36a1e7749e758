<resources>
    <string name="app_name">WFSquad</string>
</resources>
