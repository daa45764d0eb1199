<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="320"
    android:viewportHeight="320">
    <group android:translateX="160" android:translateY="160">
        <path
            android:fillColor="#222728"
            android:pathData="M-69,0 A69,69 0 1 0 69,0 A69,69 0 1 0 -69,0 Z" />
        <path
            android:strokeColor="#ffffff"
            android:strokeWidth="1.5"
            android:strokeAlpha="0.16"
            android:pathData="M-42,0 A42,42 0 1 0 42,0 A42,42 0 1 0 -42,0 Z M-51,0 A51,51 0 1 0 51,0 A51,51 0 1 0 -51,0 Z M-60,0 A60,60 0 1 0 60,0 A60,60 0 1 0 -60,0 Z" />
        <path
            android:fillColor="#ffffff"
            android:fillAlpha="0.12"
            android:pathData="M32.39,-60.92 A69,69 0 0 1 60.92,-32.39 L0,0 Z M-32.39,60.92 A69,69 0 0 1 -60.92,32.39 L0,0 Z" />
        <path
            android:fillColor="#5f9ea0"
            android:fillAlpha="0.3"
            android:pathData="M-33,0 A33,33 0 1 0 33,0 A33,33 0 1 0 -33,0 Z" />
        <path
            android:fillColor="#84c7c9"
            android:pathData="M-27,0 A27,27 0 1 0 27,0 A27,27 0 1 0 -27,0 Z" />
        <path
            android:fillColor="#000000"
            android:pathData="M-5,0 A5,5 0 1 0 5,0 A5,5 0 1 0 -5,0 Z" />
        <path
            android:strokeColor="#84c7c9"
            android:strokeWidth="9"
            android:pathData="M5.62,-80.3 A80.5,80.5 0 0 1 52.81,-60.75 M60.75,-52.81 A80.5,80.5 0 0 1 80.3,-5.62 M80.3,5.62 A80.5,80.5 0 0 1 60.75,52.81 M52.81,60.75 A80.5,80.5 0 0 1 5.62,80.3 M-5.62,80.3 A80.5,80.5 0 0 1 -52.81,60.75 M-60.75,52.81 A80.5,80.5 0 0 1 -80.3,5.62 M-80.3,-5.62 A80.5,80.5 0 0 1 -60.75,-52.81 M-52.81,-60.75 A80.5,80.5 0 0 1 -5.62,-80.3" />
    </group>
</vector>
