<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group android:translateY="3">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M1,2h22c0,8 -4,12 -8,13v2H9v-2C5,14 1,10 1,2Z" />
    </group>
</vector>
