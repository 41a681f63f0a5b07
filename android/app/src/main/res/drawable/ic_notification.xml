<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="96" android:viewportHeight="96">
    <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="7"
        android:pathData="M48,10 a38,38 0 1 1 0,76 H16 a6,6 0 0 1 -6,-6 V48 a38,38 0 0 1 38,-38 z" />
    <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeLineJoin="round" android:strokeWidth="5.5"
        android:pathData="M31,54 C38,30 46,40 48,48 S58,66 65,42" />
    <path android:fillColor="#FFFFFF"
        android:pathData="M22.9,56 a7.1,7.1 0 1 0 14.2,0 a7.1,7.1 0 1 0 -14.2,0 M58.9,40 a7.1,7.1 0 1 0 14.2,0 a7.1,7.1 0 1 0 -14.2,0" />
</vector>
