<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="192"
    android:viewportHeight="192">
    <group android:translateX="64" android:translateY="64">
        <path android:fillColor="@color/handout_text" android:fillType="evenOdd" android:pathData="M18,12H4V64H44V53H42V62H6V14H18Z" />
        <path android:fillColor="@color/handout_accent" android:fillType="evenOdd" android:pathData="M18,0H46.5L60,13.5V53H18ZM29,28.5H44.4L39,23.1L41.1,21L50.1,30L41.1,39L39,36.9L44.4,31.5H29Z" />
    </group>
</vector>
