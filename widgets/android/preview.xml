<!-- The widget picker's preview. It has no text, because an image is not translated. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="300dp"
  android:height="140dp"
  android:viewportWidth="300"
  android:viewportHeight="140">
  <path android:fillColor="#FFEFD1" android:pathData="M24,0h252a24,24 0,0 1,24 24v92a24,24 0,0 1,-24 24h-252a24,24 0,0 1,-24 -24v-92a24,24 0,0 1,24 -24z" />
  <path android:strokeColor="#FFFFFF" android:strokeLineCap="round" android:strokeWidth="26" android:pathData="M28,28h56M234,28h38" />
  <path android:strokeColor="#19703F" android:strokeLineCap="round" android:strokeWidth="8" android:pathData="M29,28h0.1M42,28h40" />
  <path android:strokeColor="#221B14" android:strokeLineCap="round" android:strokeWidth="16" android:pathData="M24,70h96" />
  <path android:strokeColor="#6B5F53" android:strokeLineCap="round" android:strokeWidth="8" android:pathData="M236,28h34M20,94h130M20,120h72" />
  <path android:fillColor="#FFB43C" android:pathData="M241,80a22,22 0,1 0,44 0a22,22 0,1 0,-44 0z" />
  <path android:fillColor="#2A1B00" android:pathData="M257,71l16,9l-16,9z" />
</vector>
