<?xml version="1.0" encoding="utf-8"?>
<!-- Shows until the app draws. Android 12's own splash has the logo at this size too. -->
<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/page" />
    <item
        android:width="288dp"
        android:height="288dp"
        android:drawable="@drawable/logo"
        android:gravity="center" />
</layer-list>
