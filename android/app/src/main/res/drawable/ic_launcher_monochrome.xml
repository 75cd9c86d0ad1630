<!-- assets/mark.svg, centred in the adaptive icon's 66 dp safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:translateX="22" android:translateY="22">
        <path
            android:pathData="M32,52L32,34L18,15M32,34L46,15"
            android:strokeColor="#10375C"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="12" />
    </group>
</vector>
