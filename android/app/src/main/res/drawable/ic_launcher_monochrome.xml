<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="380"
    android:viewportHeight="380">
    <group android:translateX="190" android:translateY="190">
        <path
            android:fillColor="#ffffff"
            android:fillType="evenOdd"
            android:pathData="M-66,0 A66,66 0 1 0 66,0 A66,66 0 1 0 -66,0 Z M-28,0 A28,28 0 1 0 28,0 A28,28 0 1 0 -28,0 Z M-22,0 A22,22 0 1 0 22,0 A22,22 0 1 0 -22,0 Z M-6,0 A6,6 0 1 0 6,0 A6,6 0 1 0 -6,0 Z" />
        <path
            android:strokeColor="#ffffff"
            android:strokeWidth="10"
            android:pathData="M6.97,-79.7 A80,80 0 0 1 51.42,-61.28 M61.28,-51.42 A80,80 0 0 1 79.7,-6.97 M79.7,6.97 A80,80 0 0 1 61.28,51.42 M51.42,61.28 A80,80 0 0 1 6.97,79.7 M-6.97,79.7 A80,80 0 0 1 -51.42,61.28 M-61.28,51.42 A80,80 0 0 1 -79.7,6.97 M-79.7,-6.97 A80,80 0 0 1 -61.28,-51.42 M-51.42,-61.28 A80,80 0 0 1 -6.97,-79.7" />
    </group>
</vector>
