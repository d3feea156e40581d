<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:pivotX="54"
        android:pivotY="54"
        android:scaleX="1.45"
        android:scaleY="1.45"
        android:translateY="-9">
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M20,70 A34,34 0 0 1 88,70 L59.1,70 L71.6,60.9 A3,3 0 0 0 68,56.1 L57,64.1 L57,46 A3,3 0 0 0 51,46 L51,70 Z" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M31.5,78 L76.5,78 A3,3 0 0 1 76.5,84 L31.5,84 A3,3 0 0 1 31.5,78 Z" />
    </group>
</vector>
