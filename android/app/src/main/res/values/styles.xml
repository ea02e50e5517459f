<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- The WebView takes dark mode from this theme, and its date pickers their colour. -->
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorPrimary">@color/teal</item>
        <item name="colorAccent">@color/accent</item>
        <item name="android:windowBackground">@color/ground</item>
    </style>

    <!-- Capacitor switches to this one, by name, once the activity starts. -->
    <style name="AppTheme.NoActionBar" parent="AppTheme">
        <item name="android:background">@null</item>
    </style>

    <style name="AppTheme.NoActionBarLaunch" parent="Theme.SplashScreen">
        <item name="windowSplashScreenBackground">@color/ground</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/splash</item>
        <item name="postSplashScreenTheme">@style/AppTheme.NoActionBar</item>
    </style>
</resources>
