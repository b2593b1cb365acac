<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="216dp"
    android:height="216dp"
    android:viewportWidth="216"
    android:viewportHeight="216">
    <group android:translateX="52.5" android:translateY="66">
        <path android:fillColor="#F7B32B" android:pathData="M61.1,28.5A20,20 0 1 1 95.4,34.8L93.1,28.5Z" />
        <path android:fillColor="#4F8BE3" android:pathData="M20.8,31.5H42.4L39.9,49.8H13.8ZM45.2,31.5H66.8L68.8,49.8H42.7ZM69.6,31.5H91.1L97.8,49.8H71.7ZM12.8,52.2H39.6L36.8,72.5H5.0ZM42.4,52.2H69.1L71.4,72.5H39.6ZM71.9,52.2H98.7L106.1,72.5H74.2Z" />
    </group>
</vector>
