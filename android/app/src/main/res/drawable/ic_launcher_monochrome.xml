<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <group android:translateX="48" android:translateY="48">
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M15,12H4V64H44V56H41V61H7V15H15Z" />
        <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M18,0H46.5L60,13.5V53H18ZM27,28H43.3L38.1,22.8L40.9,20L50.9,30L40.9,40L38.1,37.2L43.3,32H27Z" />
    </group>
</vector>
