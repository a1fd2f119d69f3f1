<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="120"
    android:viewportHeight="120">
    <group
        android:translateX="36"
        android:translateY="36">
        <path
            android:fillColor="@color/brand_teal"
            android:pathData="M24,4a20,20 0 1 1 0,40H7a3,3 0 0 1 -3,-3V24A20,20 0 0 1 24,4z" />
        <path
            android:fillColor="@color/on_brand"
            android:pathData="M22,18.5a2.5,2.5 0 0 1 5,0v7a2.5,2.5 0 0 1 -5,0zM32,18.5a2.5,2.5 0 0 1 5,0v7a2.5,2.5 0 0 1 -5,0z" />
    </group>
</vector>
