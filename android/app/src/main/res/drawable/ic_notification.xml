<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="60"
    android:viewportHeight="60">
    <group android:translateX="-2" android:translateY="-2">
        <path android:fillColor="#FFFFFF" android:pathData="M25,14a7,7 0 1 0 14,0a7,7 0 1 0 -14,0Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M30,46C14,46 6,36 6,20C22,20 30,30 30,46Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M34,46C50,46 58,36 58,20C42,20 34,30 34,46Z" />
        <path android:fillColor="#FFFFFF" android:pathData="M23,51H41a3,3 0 0 1 0,6H23a3,3 0 0 1 0,-6Z" />
    </group>
</vector>
