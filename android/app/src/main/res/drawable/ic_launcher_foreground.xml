<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:translateX="30"
        android:translateY="30">
        <path
            android:fillColor="@color/on_brand"
            android:fillType="evenOdd"
            android:pathData="M24,4a20,20 0 1 1 0,40H7a3,3 0 0 1 -3,-3V24A20,20 0 0 1 24,4zM22,18.5a2.5,2.5 0 0 1 5,0v7a2.5,2.5 0 0 1 -5,0zM32,18.5a2.5,2.5 0 0 1 5,0v7a2.5,2.5 0 0 1 -5,0z" />
    </group>
</vector>
