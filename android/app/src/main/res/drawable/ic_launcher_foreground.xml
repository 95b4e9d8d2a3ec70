<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="48" android:translateY="48">
        <path android:fillColor="#efe9df" android:fillType="evenOdd" android:pathData="M18,12H4V64H44V53H42V62H6V14H18Z" />
        <path android:fillColor="#ff7052" android:fillType="evenOdd" android:pathData="M18,0H46.5L60,13.5V53H18ZM29,28.5H44.4L39,23.1L41.1,21L50.1,30L41.1,39L39,36.9L44.4,31.5H29Z" />
    </group>
</vector>
