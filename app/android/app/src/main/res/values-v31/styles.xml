<resources>
    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowSplashScreenAnimatedIcon">@drawable/logo_mark</item>
        <item name="android:windowSplashScreenBackground">@color/navy</item>
    </style>
</resources>
