<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background>
    <color android:color="#FFB43C" />
  </background>
  <foreground android:drawable="@drawable/ic_launcher_foreground" />
</adaptive-icon>
