<?xml version="1.0" encoding="utf-8"?>
<!-- The same drawing as src/assets/logo.svg. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="96dp"
    android:height="96dp"
    android:viewportWidth="96"
    android:viewportHeight="96">
    <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="3.2" android:pathData="M48,27 V91" />
    <group android:rotation="45" android:translateX="48" android:translateY="15">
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
    <group android:rotation="54" android:scaleX="0.84" android:scaleY="0.84" android:translateX="48" android:translateY="46">
        <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.6" android:pathData="M0,0 V-17" />
        <path android:fillColor="#FFFFFF" android:pathData="M0,-12.5 C-2.5,-17 -8.8,-23 -8.8,-28.4 A4.7,4.7 0 0 1 0,-30.7 A4.7,4.7 0 0 1 8.8,-28.4 C8.8,-23 2.5,-17 0,-12.5 Z" />
    </group>
    <group android:rotation="-52" android:scaleX="0.94" android:scaleY="0.94" android:translateX="48" android:translateY="55">
        <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.6" android:pathData="M0,0 V-17" />
        <path android:fillColor="#FFFFFF" android:pathData="M0,-12.5 C-2.5,-17 -8.8,-23 -8.8,-28.4 A4.7,4.7 0 0 1 0,-30.7 A4.7,4.7 0 0 1 8.8,-28.4 C8.8,-23 2.5,-17 0,-12.5 Z" />
    </group>
    <group android:rotation="57" android:scaleX="1.06" android:scaleY="1.06" android:translateX="48" android:translateY="72">
        <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.6" android:pathData="M0,0 V-17" />
        <path android:fillColor="#FFFFFF" android:pathData="M0,-12.5 C-2.5,-17 -8.8,-23 -8.8,-28.4 A4.7,4.7 0 0 1 0,-30.7 A4.7,4.7 0 0 1 8.8,-28.4 C8.8,-23 2.5,-17 0,-12.5 Z" />
    </group>
    <group android:rotation="-57" android:scaleX="1.1" android:scaleY="1.1" android:translateX="48" android:translateY="82">
        <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="2.6" android:pathData="M0,0 V-17" />
        <path android:fillColor="#FFFFFF" android:pathData="M0,-12.5 C-2.5,-17 -8.8,-23 -8.8,-28.4 A4.7,4.7 0 0 1 0,-30.7 A4.7,4.7 0 0 1 8.8,-28.4 C8.8,-23 2.5,-17 0,-12.5 Z" />
    </group>
</vector>
