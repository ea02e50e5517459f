<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="72" android:viewportHeight="72">
    <group android:translateX="-12" android:translateY="-12">
        <path android:pathData="M48 57C38 50 32 44 32 36.5a8.5 8.5 0 0 1 16-4 8.5 8.5 0 0 1 16 4C64 44 58 50 48 57Z" android:fillColor="#ffffff" />
        <path android:pathData="M20 48a28 28 0 0 0 56 0" android:strokeColor="#ffffff" android:strokeWidth="7" android:strokeLineCap="round" />
    </group>
</vector>
