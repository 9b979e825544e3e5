<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M40 73H69C80 73 81 60 71 58L62 56C56 55 56 50 61 47L66 44C73 39 68 32 61 34L48 38C44 39 42 42 41 45L33 64C31 69 34 73 40 73Z"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="6" />
    <path
        android:pathData="M47 73a7 7 0 1 0 14 0a7 7 0 1 0 -14 0Z"
        android:fillColor="#FFFFFF" />
</vector>
