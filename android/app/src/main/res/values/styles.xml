<resources>
    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <item name="colorPrimary">@color/brand</item>
        <item name="colorAccent">@color/brand</item>
        <item name="android:windowBackground">@color/brand</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Some manufacturers otherwise invert a light app in dark mode. -->
        <item name="android:forceDarkAllowed">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/brand</item>
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>
</resources>
