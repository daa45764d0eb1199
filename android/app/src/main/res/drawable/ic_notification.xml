<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="186"
    android:viewportHeight="186">
    <group android:translateX="93" android:translateY="93">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M-60,0 A60,60 0 1 0 60,0 A60,60 0 1 0 -60,0 Z M-26,0 A26,26 0 1 0 26,0 A26,26 0 1 0 -26,0 Z M-10,0 A10,10 0 1 0 10,0 A10,10 0 1 0 -10,0 Z" />
        <path
            android:strokeColor="#ffffff"
            android:strokeWidth="14"
            android:pathData="M8.83,-77.5 A78,78 0 0 1 48.56,-61.04 M61.04,-48.56 A78,78 0 0 1 77.5,-8.83 M77.5,8.83 A78,78 0 0 1 61.04,48.56 M48.56,61.04 A78,78 0 0 1 8.83,77.5 M-8.83,77.5 A78,78 0 0 1 -48.56,61.04 M-61.04,48.56 A78,78 0 0 1 -77.5,8.83 M-77.5,-8.83 A78,78 0 0 1 -61.04,-48.56 M-48.56,-61.04 A78,78 0 0 1 -8.83,-77.5" />
    </group>
</vector>
