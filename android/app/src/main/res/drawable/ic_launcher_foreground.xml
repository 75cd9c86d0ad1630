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
        <path
            android:pathData="M32,51L32,47.5M32,44.3L32,40.8M32,37.6L32,34.1M29,30L26.93,27.18M25.03,24.6L22.96,21.78M21.06,19.2L19,16.4M35,30L37.07,27.18M38.97,24.6L41.04,21.78M42.94,19.2L45,16.4"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="1.8" />
    </group>
</vector>
