<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@android:color/white"
        android:fillType="evenOdd"
        android:pathData="M24,4a20,20 0 1 1 0,40H7a3,3 0 0 1 -3,-3V24A20,20 0 0 1 24,4zM22,18.5a2.5,2.5 0 0 1 5,0v7a2.5,2.5 0 0 1 -5,0zM32,18.5a2.5,2.5 0 0 1 5,0v7a2.5,2.5 0 0 1 -5,0z" />
</vector>
