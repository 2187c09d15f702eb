<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M47,30h14a5,5 0 0 1 5,5v5a5,5 0 0 1 -5,5h-14a5,5 0 0 1 -5,-5v-5a5,5 0 0 1 5,-5z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M37,57h9a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-9a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z M40.25,64.25v-2.5a1.25,1.25 0 0 1 2.5,0v2.5h2.5a1.25,1.25 0 0 1 0,2.5h-2.5v2.5a1.25,1.25 0 0 1 -2.5,0v-2.5h-2.5a1.25,1.25 0 0 1 0,-2.5z" />
    <path
        android:fillColor="#FFFFFF"
        android:fillType="evenOdd"
        android:pathData="M62,57h9a5,5 0 0 1 5,5v7a5,5 0 0 1 -5,5h-9a5,5 0 0 1 -5,-5v-7a5,5 0 0 1 5,-5z M62.75,64.25h7.5a1.25,1.25 0 0 1 0,2.5h-7.5a1.25,1.25 0 0 1 0,-2.5z" />
    <path
        android:pathData="M54,44v7 M41.5,58v-3a4,4 0 0 1 4,-4h17a4,4 0 0 1 4,4v3"
        android:strokeColor="#FFFFFF"
        android:strokeWidth="2.5" />
</vector>
