<resources>
    <string name="app_name">Shelftrail</string>
</resources>
