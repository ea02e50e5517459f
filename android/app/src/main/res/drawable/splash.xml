<?xml version="1.0" encoding="utf-8"?>
<!-- Written by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp" android:height="288dp"
    android:viewportWidth="288" android:viewportHeight="288">
    <group android:translateX="96" android:translateY="96">
        <path android:pathData="M24 0H72A24 24 0 0 1 96 24V72A24 24 0 0 1 72 96H24A24 24 0 0 1 0 72V24A24 24 0 0 1 24 0Z" android:fillColor="#0b6b66" />
        <path android:pathData="M48 57C38 50 32 44 32 36.5a8.5 8.5 0 0 1 16-4 8.5 8.5 0 0 1 16 4C64 44 58 50 48 57Z" android:fillColor="#ffd9c2" />
        <path android:pathData="M20 48a28 28 0 0 0 56 0" android:strokeColor="#ffffff" android:strokeWidth="7" android:strokeLineCap="round" />
    </group>
</vector>
