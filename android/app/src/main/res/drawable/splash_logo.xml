<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group android:translateX="144" android:translateY="144">
        <path
            android:fillColor="#101314"
            android:pathData="M-74,0 A74,74 0 1 0 74,0 A74,74 0 1 0 -74,0 Z" />
        <path
            android:strokeColor="#ffffff"
            android:strokeWidth="1"
            android:strokeAlpha="0.09"
            android:pathData="M-38,0 A38,38 0 1 0 38,0 A38,38 0 1 0 -38,0 Z M-45,0 A45,45 0 1 0 45,0 A45,45 0 1 0 -45,0 Z M-52,0 A52,52 0 1 0 52,0 A52,52 0 1 0 -52,0 Z M-59,0 A59,59 0 1 0 59,0 A59,59 0 1 0 -59,0 Z M-66,0 A66,66 0 1 0 66,0 A66,66 0 1 0 -66,0 Z" />
        <path
            android:fillColor="#ffffff"
            android:fillAlpha="0.09"
            android:pathData="M34.74,-65.34 A74,74 0 0 1 65.34,-34.74 L0,0 Z M-34.74,65.34 A74,74 0 0 1 -65.34,34.74 L0,0 Z" />
        <path
            android:fillColor="@color/accent"
            android:fillAlpha="0.22"
            android:pathData="M-33,0 A33,33 0 1 0 33,0 A33,33 0 1 0 -33,0 Z" />
        <path
            android:fillColor="@color/accent"
            android:pathData="M-27,0 A27,27 0 1 0 27,0 A27,27 0 1 0 -27,0 Z" />
        <path
            android:fillColor="#101314"
            android:pathData="M-3,0 A3,3 0 1 0 3,0 A3,3 0 1 0 -3,0 Z" />
        <path
            android:strokeColor="@color/accent"
            android:strokeWidth="5"
            android:pathData="M4.29,-81.89 A82,82 0 0 1 54.87,-60.94 M60.94,-54.87 A82,82 0 0 1 81.89,-4.29 M81.89,4.29 A82,82 0 0 1 60.94,54.87 M54.87,60.94 A82,82 0 0 1 4.29,81.89 M-4.29,81.89 A82,82 0 0 1 -54.87,60.94 M-60.94,54.87 A82,82 0 0 1 -81.89,4.29 M-81.89,-4.29 A82,82 0 0 1 -60.94,-54.87 M-54.87,-60.94 A82,82 0 0 1 -4.29,-81.89" />
    </group>
</vector>
