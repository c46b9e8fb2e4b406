<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Kilopaw</string>
    <color name="launcher_background">#FFD772</color>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>kilopaw_watch</item>
    </string-array>
</resources>
