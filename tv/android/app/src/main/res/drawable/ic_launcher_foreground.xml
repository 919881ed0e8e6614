<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="84"
    android:viewportHeight="84">
    <path android:pathData="M27.5,33.5h29" android:strokeColor="@color/verse" android:strokeLineCap="round" android:strokeWidth="5" />
    <path android:pathData="M32.5,42h19" android:strokeColor="@color/chorus" android:strokeLineCap="round" android:strokeWidth="5" />
    <path android:pathData="M38,50.5h8" android:strokeColor="@color/primary" android:strokeLineCap="round" android:strokeWidth="5" />
</vector>
