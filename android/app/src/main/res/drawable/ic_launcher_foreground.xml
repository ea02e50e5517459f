<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="144" android:viewportHeight="144">
    <group android:translateX="24" android:translateY="24">
        <path android:pathData="M48 57C38 50 32 44 32 36.5a8.5 8.5 0 0 1 16-4 8.5 8.5 0 0 1 16 4C64 44 58 50 48 57Z" android:fillColor="#ffd9c2" />
        <path android:pathData="M20 48a28 28 0 0 0 56 0" android:strokeColor="#ffffff" android:strokeWidth="7" android:strokeLineCap="round" />
    </group>
</vector>
