<?xml version="1.0" encoding="utf-8"?>
<!-- The logo's flower alone: the whole sprig is too fine for the status bar. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:rotation="45" android:translateX="12" android:translateY="12">
        <path android:fillColor="#FFFFFF" android:pathData="M-1.7,0 a1.7,1.7 0 1 0 3.4,0 a1.7,1.7 0 1 0 -3.4,0 Z" />
        <group android:rotation="0">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-2.8 C-2.4,-4 -4.3,-5.8 -4.3,-8.2 a4.3,4.3 0 0 1 8.6,0 C4.3,-5.8 2.4,-4 0,-2.8 Z" />
        </group>
        <group android:rotation="90">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-2.8 C-2.4,-4 -4.3,-5.8 -4.3,-8.2 a4.3,4.3 0 0 1 8.6,0 C4.3,-5.8 2.4,-4 0,-2.8 Z" />
        </group>
        <group android:rotation="180">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-2.8 C-2.4,-4 -4.3,-5.8 -4.3,-8.2 a4.3,4.3 0 0 1 8.6,0 C4.3,-5.8 2.4,-4 0,-2.8 Z" />
        </group>
        <group android:rotation="270">
            <path android:fillColor="#FFFFFF" android:pathData="M0,-2.8 C-2.4,-4 -4.3,-5.8 -4.3,-8.2 a4.3,4.3 0 0 1 8.6,0 C4.3,-5.8 2.4,-4 0,-2.8 Z" />
        </group>
    </group>
</vector>
