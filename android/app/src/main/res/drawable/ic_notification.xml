<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M6,6H3V22H16V20H5V8H6Z" />
    <path android:fillColor="#ffffff" android:fillType="evenOdd" android:pathData="M8,2H17L21,6V18H8ZM10,10H15.4L13.7,8.3L15,7L19,11L15,15L13.7,13.7L15.4,12H10Z" />
</vector>
