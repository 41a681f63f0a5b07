<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/launch_background" />
    <item android:drawable="@drawable/ic_launcher_foreground" android:gravity="center" android:width="225dp" android:height="225dp" />
</layer-list>
