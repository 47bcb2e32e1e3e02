<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="128"
    android:viewportHeight="128">
    <group android:translateX="32" android:translateY="32">
        <path android:fillColor="#F4B740" android:pathData="M25,14a7,7 0 1 0 14,0a7,7 0 1 0 -14,0Z" />
        <path android:fillColor="#15AABF" android:pathData="M30,46C14,46 6,36 6,20C22,20 30,30 30,46Z" />
        <path android:fillColor="#0B7285" android:pathData="M34,46C50,46 58,36 58,20C42,20 34,30 34,46Z" />
        <path android:fillColor="#0A3D62" android:pathData="M23,51H41a3,3 0 0 1 0,6H23a3,3 0 0 1 0,-6Z" />
    </group>
</vector>
